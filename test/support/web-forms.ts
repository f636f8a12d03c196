/** Posts a form as a browser does. Gives the page that comes back, and its hidden fields. */
export async function submitForm(stack, path, fields) {
  const reply = await stack.nobody.fetch(path, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  const page = (await reply.text()).split('<main>')[1].replace(/\s+/g, ' ');
  const hidden = [...page.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
  return {
    status: reply.status,
    page,
    carried: Object.fromEntries(hidden.map((field) => field.slice(1))),
  };
}
