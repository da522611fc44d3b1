/** Metro turns an imported picture into a reference that an image takes as its source. */
declare module "*.png" {
  const asset: number;
  export default asset;
}
