import type { Context } from 'hono';
import { z } from 'zod';
import { deleteAccountByEmail } from '../account/service.ts';
import { consumeSignInCode, sendSignInCode } from '../auth/service.ts';
import { codeSchema } from '../auth/schemas.ts';
import { emailSchema } from '../common/schemas.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { getClientAddress } from '../http/client-address.ts';
import { translateMessage } from '../http/error-handler.ts';
import { renderCodeStep, renderEmailStep } from './account-deletion-page.ts';
import { renderMessagePage } from './message-page.ts';
import { createPageContext } from './page-context.ts';

// A malformed field becomes an empty one, which gets the form's usual error.
const formSchema = z.object({ email: z.string().catch(''), code: codeSchema.optional().catch('') });

/**
 * Handles both steps: a form without `code` mails one, and a form with it deletes the account. Neither response
 * reveals whether the account exists.
 */
export async function submitAccountDeletionForm(context: Context, dependencies: Dependencies): Promise<Response> {
  const page = createPageContext(context, dependencies);
  const { deletion } = page.translations;
  const form = formSchema.parse(await context.req.parseBody().catch(() => ({})));
  const email = emailSchema.safeParse(form.email).data;
  if (!email) return context.html(renderEmailStep(page, form.email, deletion.invalidEmail), 422);

  try {
    if (form.code === undefined) {
      const clientAddress = getClientAddress(context, dependencies.config.trustedProxyCount);
      await sendSignInCode(dependencies, { email, language: page.language }, clientAddress);
      return await context.html(renderCodeStep(page, email));
    }
    await consumeSignInCode(dependencies, { email, code: form.code });
    await deleteAccountByEmail(dependencies.database, email);
    return await context.html(renderMessagePage(page, { ...deletion.done, mascotPose: 'waving' }));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const renderCurrentStep = form.code === undefined ? renderEmailStep : renderCodeStep;
    const errorMessage = translateMessage(error.responseMessage, page.language);
    return context.html(renderCurrentStep(page, email, errorMessage), error.status);
  }
}
