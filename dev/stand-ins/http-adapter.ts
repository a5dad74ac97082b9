import axios, { type AxiosAdapter, AxiosError } from 'axios';

import { previewControls } from '../preview-controls';

const xhrAdapter = axios.getAdapter('xhr');

/** The browser's transport, except that in airplane mode it fails as a phone's does. */
export const previewHttpAdapter: AxiosAdapter = (config) =>
  previewControls.getState().isAirplaneMode
    ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
    : xhrAdapter(config);
