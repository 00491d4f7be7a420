export const rowStyle = undefined;
