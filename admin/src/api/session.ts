import { queryOptions } from '@tanstack/react-query';
import { editorSchema } from '@tonelle/engine/admin/api';
import { sessionSchema } from '@tonelle/engine/schemas/api';
import { getJson, postJson, RequestError, sendRequest, TOKEN_STORAGE_KEY } from './request';

export const EDITOR_QUERY = queryOptions({
  queryKey: ['editor'],
  queryFn: () => {
    if (localStorage.getItem(TOKEN_STORAGE_KEY) === null)
      throw new RequestError(401, 'unauthorized', 'No token is stored');
    return getJson('/admin/api/editor', editorSchema);
  },
  // Refetching would reset the sign-in form while the editor looks up their code in another window.
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
  refetchOnMount: false,
});

export async function requestSignInCode(email: string): Promise<void> {
  await sendRequest('POST', '/auth/code', { email });
}

/** Removes the stored token even if the revocation request fails. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([sendRequest('DELETE', '/auth/session')]);
  localStorage.removeItem(TOKEN_STORAGE_KEY);
}

/** Rejects with status 403, and keeps no session, when the account is not an editor's. */
export async function signIn(email: string, code: string): Promise<{ email: string | null }> {
  const { token } = await postJson('/auth/verify', { email, code }, sessionSchema);
  localStorage.setItem(TOKEN_STORAGE_KEY, token);
  try {
    return await getJson('/admin/api/editor', editorSchema);
  } catch (error) {
    await signOut();
    throw error;
  }
}
