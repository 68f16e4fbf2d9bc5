// Metro turns the import of an asset into its module id.

declare module '*.html' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.tsv' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
