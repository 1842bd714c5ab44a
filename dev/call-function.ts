/** Posts `data` to a callable or task function, and resolves to the response body. */
export async function callFunction(url: string, data: unknown, idToken?: string): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`POST ${url} responded with ${response.status}: ${body}`);
  return body;
}
