// The package ships no types.
declare module 'subset-font' {
  interface SubsetOptions {
    keepFeatures?: string[];
    noHinting?: boolean;
  }

  const subsetFont: (font: Buffer, characters: string, options?: SubsetOptions) => Promise<Buffer>;
  export default subsetFont;
}
