import type { Coordinates } from '@/core/services/deviceLocation';
import type { WeatherHour } from '@/core/services/weatherSource';

export type FakeWeatherSource = ReturnType<typeof createFakeWeatherSource>;

/** `hang` settles only when the signal aborts. */
type Behavior = 'reply' | 'refuse' | 'hang';

export function createFakeWeatherSource(initialHours: WeatherHour[] = []) {
  const requests: Coordinates[] = [];
  let hours = initialHours;
  let behavior: Behavior = 'reply';

  return {
    fetchHours(coordinates: Coordinates, signal: AbortSignal) {
      requests.push(coordinates);
      return new Promise<WeatherHour[]>((resolve, reject) => {
        const rejectAsAborted = () => reject(new Error('The weather request was aborted'));
        if (signal.aborted) rejectAsAborted();
        else if (behavior === 'hang') signal.addEventListener('abort', rejectAsAborted);
        else if (behavior === 'refuse') reject(new Error('The weather source replied 503'));
        else resolve(hours);
      });
    },

    requests,
    setHours(newHours: WeatherHour[]) {
      hours = newHours;
    },
    setBehavior(newBehavior: Behavior) {
      behavior = newBehavior;
    },
  };
}
