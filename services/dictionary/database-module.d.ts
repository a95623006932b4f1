declare module '*.db' {
  /** What `Asset.fromModule` takes. */
  const assetModule: number;
  export default assetModule;
}
