const mockCreateNativeServices = jest.fn();

jest.mock('../../global.css', () => ({}));
jest.mock('../../src/polyfills', () => ({}));
jest.mock('../../src/registerApp', () => ({ registerApp: () => ({}) }));
jest.mock('../../src/services/native', () => ({
  createNativeServices: mockCreateNativeServices,
}));
jest.mock('../../src/services/native/backgroundFetchScheduler', () => ({
  registerHeadlessTask: jest.fn(),
}));

function loadEntryPoint(scriptURL: string) {
  jest.isolateModules(() => {
    const { NativeModules } = require('react-native');
    NativeModules.SourceCode.getConstants = () => ({ scriptURL });
    // eslint-disable-next-line @react-native/no-deep-imports -- A phone's global is this partial implementation, which has no public export.
    globalThis.URL = require('react-native/Libraries/Blob/URL').URL;
    require('./index');
  });
}

test.each([
  ['the Android emulator', '10.0.2.2'],
  ['a simulator or a phone over USB', 'localhost'],
  ['a phone on the local network', 'laptop.local'],
])('%s calls the server on the host of its bundle', (_name, host) => {
  loadEntryPoint(`http://${host}:8081/dev/phone/index.bundle?dev=true`);

  expect(mockCreateNativeServices).toHaveBeenLastCalledWith(
    `http://${host}:3000`,
  );
});
