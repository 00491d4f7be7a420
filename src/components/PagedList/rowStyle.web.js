/** Lets the browser skip layout and paint for a row outside the viewport. */
export const rowStyle = { contentVisibility: 'auto', containIntrinsicBlockSize: 'auto 160px' };
