// A page cannot open the browser's settings, so it says where they are.
const deviceSettings = {
  steps: [
    'Tap the icon at the start of the address bar.',
    'Open Permissions, or Website Settings.',
    'Allow the camera and microphone, then come back and try again.',
  ],
};

export const useDeviceSettings = () => deviceSettings;
