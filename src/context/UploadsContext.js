export const UploadsProvider = ({ children }) => children;

export const useUploads = () => ({ waiting: [] });
