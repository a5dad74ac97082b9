import axios from 'axios';
import { type ReactElement, useEffect, useState } from 'react';

import { previewControls } from '../preview-controls';

const POLL_INTERVAL_MS = 2000;

async function fetchLatestCodeText(): Promise<string> {
  const url = `${previewControls.getState().apiBaseUrl}/dev/sign-in-codes`;
  const { data } = await axios.get<{ items: { email: string; code: string }[] }>(url);
  const [latestDelivery] = data.items;
  return latestDelivery ? `${latestDelivery.code}, sent to ${latestDelivery.email}` : 'None sent yet';
}

/** The latest code that the development SMTP sink received. */
export function SignInCode(): ReactElement {
  const [text, setText] = useState('Loading');

  useEffect(() => {
    const updateText = (): void => void fetchLatestCodeText().then(setText, () => setText('The server is unreachable'));
    const timer = setInterval(updateText, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <p>{text}</p>;
}
