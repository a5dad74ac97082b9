import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpSink } from '../../dev/smtp-sink.ts';
import { createSmtpMailer } from './mailer.ts';

const MAIL = { to: 'visitor@example.test', subject: 'くもじの確認コード', text: '인증 코드 123456\n' };

describe('createSmtpMailer', () => {
  it('delivers Japanese and Korean text over SMTP', async () => {
    const onMail = vi.fn();
    const sink = await startSmtpSink(onMail);
    onTestFinished(sink.stop);

    await createSmtpMailer(sink.url, 'no-reply@example.test').sendMail(MAIL);

    expect(onMail).toHaveBeenCalledWith(MAIL);
  });

  it('rejects when the SMTP server has stopped', async () => {
    const sink = await startSmtpSink(vi.fn());
    await sink.stop();

    const delivery = createSmtpMailer(sink.url, 'no-reply@example.test').sendMail(MAIL);

    await expect(delivery).rejects.toThrow('ECONNREFUSED');
  });
});
