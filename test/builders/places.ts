/** On the equator, where 0.001° is 111 m. Science Hall is a 10-minute walk from the library. */
export const LIBRARY = { lat: 0, lng: 0, placeName: 'Library' };
export const SCIENCE_HALL = { lat: 0.005, lng: 0, placeName: 'Science Hall' };
export const FAR_CAMPUS = { lat: 0.5, lng: 0, placeName: 'North Campus' };
