/** Leaves the page's calls to the function `name` unanswered. The returned function fails them, and all later ones. */
export async function holdCallable(page, name) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`**/${name}`, (route) => failure.then(() => route.abort()));
  return failRequests;
}
