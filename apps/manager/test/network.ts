import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { http } from '@/api/http';

const reachServer = axios.getAdapter('http');
const noAnswer = (request) => new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
let cut = false;
let between = null;

async function adapter(request) {
  if (cut) throw noAnswer(request);
  // As on a phone, where axios drops this header from a call with no body.
  if (request.data === undefined) request.headers.setContentType(false);
  const pass = () => {
    const body =
      typeof request.data === 'string' && request.data.startsWith('{')
        ? JSON.parse(request.data)
        : request.data;
    network.requests.push({
      method: request.method.toUpperCase(),
      path: request.url,
      params: request.params,
      body,
    });
    return reachServer({ ...request, proxy: false });
  };
  return between ? between(request, pass) : pass();
}
axios.defaults.adapter = adapter;
http.defaults.adapter = adapter;

const report = (isConnected) =>
  act(async () => NetInfo.listeners.forEach((listener) => listener({ isConnected })));

/** The wire between the app and the real server. */
export const network = {
  /** Every call that reached the server, in order. */
  requests: [],
  noAnswer,
  async goOffline() {
    cut = true;
    await report(false);
  },
  /** The network stays up, but nothing answers. */
  loseServer() {
    cut = true;
  },
  async goOnline() {
    cut = false;
    await report(true);
  },
  /** Stands between the two, as `(request, pass) => response`; null ends it. */
  intercept(handler) {
    between = handler;
  },
  reset() {
    cut = false;
    between = null;
    network.requests = [];
  },
};
