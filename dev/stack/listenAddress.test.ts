import { getListenEnvironment } from './listenAddress';

test('the server keeps its loopback address without LISTEN_ADDRESS', () => {
  expect(getListenEnvironment(undefined, 3000)).toEqual({});
});

test('the wildcard address is passed to the server', () => {
  expect(getListenEnvironment('0.0.0.0:3000', 3000)).toEqual({
    LISTEN_ADDRESS: '0.0.0.0:3000',
  });
});

test.each(['127.0.0.2:3000', '127.0.0.1:4000'])(
  '%s is refused, because the stack would not reach the server',
  address => {
    expect(() => getListenEnvironment(address, 3000)).toThrow(
      'must be 0.0.0.0:3000 or 127.0.0.1:3000',
    );
  },
);
