/** Async, so that a page with no `mediaDevices` rejects like one with no device. */
export const openMediaStream = async (constraints) => navigator.mediaDevices.getUserMedia(constraints);

export const stopMediaStream = (stream) => stream.getTracks().forEach((track) => track.stop());
