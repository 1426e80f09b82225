/** Each test says what the baker picks. Left alone, they cancel. */
export const launchCameraAsync = jest.fn(async () => ({ canceled: true, assets: null }));
export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
