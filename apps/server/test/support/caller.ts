/** Calls the API as one person or device. `send` gives any answer; the others expect success and give its body. */
export function callerOf(app, token) {
  async function send(method, url, payload, headers = {}) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const reply = await app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      text: reply.body,
      body: isJson && reply.body ? reply.json() : undefined,
    };
  }

  const succeeding = (method) => async (url, payload, headers) => {
    const { status, body, text } = await send(method, url, payload, headers);
    if (status >= 300) throw new Error(`${method} ${url} gave ${status} ${text}`);
    return body ?? text;
  };
  const get = succeeding('GET');

  /** Every item of a list, page by page. */
  async function all(url, limit = 500) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await get(`${url}${url.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  return {
    token,
    send,
    all,
    get,
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
