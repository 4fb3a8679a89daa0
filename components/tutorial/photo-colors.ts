/** The colours of the sample photograph, which is the same by day and by night. */
export const PHOTO = {
  desk: "#2B3327",
  cover: "#6E3F2C",
  edges: "#D9CDAE",
  paper: "#F6EEDA",
  marker: "#F3DC86",
  shadow: "#1D1A12",
  shutter: "#FFFFFF",
};
