// Metro turns the import of an image into its module id.

declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
