/** The input is not a video that the remuxer can use. The message names the box and the value. */
export class Mp4Error extends Error {
  override readonly name = 'Mp4Error';
}
