/** The model takes a square uint8 RGB image with this edge length. */
export const INPUT_EDGE_PIXELS = 192;
