export const pickedBytes = ({ file }) => file.arrayBuffer();
