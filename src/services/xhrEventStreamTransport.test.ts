import { xhrEventStreamTransport } from './xhrEventStreamTransport';

/** The part of XMLHttpRequest that react-native-sse uses. */
class FakeRequest {
  static readonly LOADING = 3;
  static readonly DONE = 4;
  static instances: FakeRequest[] = [];
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange = () => {};
  open = jest.fn();
  setRequestHeader = jest.fn();
  abort = jest.fn();

  send() {
    FakeRequest.instances.push(this);
  }

  respond(status: number, text: string, readyState = FakeRequest.LOADING) {
    Object.assign(this, {
      status,
      readyState,
      responseText: this.responseText + text,
    });
    this.onreadystatechange();
  }
}

function openStream() {
  const listener = { onMessage: jest.fn(), onFailure: jest.fn() };
  xhrEventStreamTransport.connect(
    'https://api.example.com/events',
    {},
    listener,
  );
  jest.advanceTimersByTime(0);
  return { listener, request: FakeRequest.instances[0]! };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeRequest.instances = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('forwards messages but not pings', () => {
  const { listener, request } = openStream();

  request.respond(200, 'event: ping\ndata: {}\n\ndata: {"type":"inbox"}\n\n');

  expect(listener.onMessage.mock.calls).toEqual([['{"type":"inbox"}']]);
});

test('reopens a stream that the server ended', () => {
  const { request } = openStream();

  request.respond(200, '', FakeRequest.DONE);
  jest.advanceTimersByTime(3_000);

  expect(FakeRequest.instances).toHaveLength(2);
});

test('reports a refusal once', () => {
  const { listener, request } = openStream();

  request.respond(401, '', FakeRequest.DONE);
  jest.advanceTimersByTime(120_000);

  expect(listener.onFailure.mock.calls).toEqual([[401]]);
});

test('does not repeat a refused request', () => {
  const { request } = openStream();

  request.respond(401, '', FakeRequest.DONE);
  jest.advanceTimersByTime(120_000);

  expect(FakeRequest.instances).toHaveLength(1);
});

test('fails a minute after the last ping', () => {
  const { listener, request } = openStream();
  jest.advanceTimersByTime(50_000);
  request.respond(200, 'event: ping\ndata: {}\n\n');

  jest.advanceTimersByTime(59_000);
  expect(listener.onFailure).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1_000);
  expect(listener.onFailure).toHaveBeenCalledWith(0);
});
