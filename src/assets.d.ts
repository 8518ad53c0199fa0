declare module '*.png' {
  /** The asset's id in Metro's registry. */
  const source: number;
  export default source;
}
