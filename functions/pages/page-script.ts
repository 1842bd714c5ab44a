/**
 * The script of a page that an e-mail links to. The server renders every state: this posts the token from the
 * URL's fragment, and replaces each `data-region` element that changed, or all of <main> when
 * `data-state` changed. No state is final, because an SOS can start at any time.
 */
export const PAGE_SCRIPT = `
const ALERT_REFRESH_INTERVAL_MS = 4000;
const IDLE_REFRESH_INTERVAL_MS = 10000;
const REQUEST_TIMEOUT_MS = 12000;
const MESSAGE_DURATION_MS = 8000;
const DOUBLE_TAP_MS = 500;
const NOT_SENT = { isStored: false, message: 'Not sent. Check your connection and try again.' };
const messageElement = document.querySelector('#response-message');
let seenAlertKey = null;
let latestRequestIndex = 0;
let refreshTimer;
let messageTimer;

const getMain = (root = document) => root.querySelector('main');
const announce = (text) => (document.querySelector('#announcer').textContent = text);

// AbortSignal.timeout needs iOS 16, and a contact's phone may be older.
function postFields(path, fields, options) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const body = new URLSearchParams({ token: location.hash.slice(1), ...fields });
  return fetch(path, { method: 'POST', body, signal: controller.signal, ...options });
}

function setConnected(isConnected) {
  const wasConnected = !document.body.classList.contains('disconnected');
  document.body.classList.toggle('disconnected', !isConnected);
  if (wasConnected && !isConnected) announce('No connection. This page is not updating.');
  if (!wasConnected && isConnected) announce('Connected again.');
}

function showMessage(text) {
  clearTimeout(messageTimer);
  messageElement.textContent = text ?? '';
  messageElement.hidden = !text;
}

function applyPage(page) {
  if (getMain(page).dataset.state !== getMain().dataset.state) {
    getMain().replaceWith(getMain(page));
    document.title = page.title;
    scrollTo(0, 0);
    announce(page.title);
    return;
  }
  Object.assign(getMain().dataset, getMain(page).dataset);
  for (const region of page.querySelectorAll('[data-region]:not([data-unchanged])')) {
    const current = document.querySelector('[data-region="' + region.dataset.region + '"]');
    if (current.isEqualNode(region)) continue;
    current.replaceWith(region);
    if (region.dataset.announced !== undefined) announce(region.textContent);
  }
}

function scheduleRefresh() {
  const { state, sosId } = getMain().dataset;
  // A hidden page refreshes when it is shown again.
  if (state === 'invalid' || (document.hidden && !sosId && state !== 'loading')) return;
  const isUrgent = sosId || state === 'loading';
  refreshTimer = setTimeout(refreshPage, isUrgent ? ALERT_REFRESH_INTERVAL_MS : IDLE_REFRESH_INTERVAL_MS);
}

async function refreshPage() {
  clearTimeout(refreshTimer);
  const requestIndex = ++latestRequestIndex;
  const { state } = getMain().dataset;
  const map = document.querySelector('[data-map-key]')?.dataset.mapKey ?? '';
  const page = await postFields('view', { map })
    .then((response) => response.text())
    .then((text) => new DOMParser().parseFromString(text, 'text/html'), () => null);
  if (requestIndex !== latestRequestIndex) return;
  // An error page, or a Wi-Fi sign-in page, has no state.
  const hasState = Boolean(page && getMain(page)?.dataset.state);
  setConnected(hasState);
  // The server omits the streets that the page has, so a new <main> takes them from the old one.
  const omittedStreets = page?.querySelector('[data-unchanged]');
  if (omittedStreets && getMain(page).dataset.state !== state)
    omittedStreets.replaceWith(document.querySelector('[data-map-key]'));
  if (hasState) applyPage(page);
  scheduleRefresh();
}

function postResponse(response) {
  const { sosId } = getMain().dataset;
  // keepalive: the tap may open the dialler or the maps app.
  return postFields('response', { response, ...(sosId && { sosId }) }, { keepalive: true })
    .then((reply) => reply.json())
    .catch(() => NOT_SENT);
}

async function markSeen(event) {
  const { sosId, alertRound } = getMain().dataset;
  const alertKey = sosId + ' ' + alertRound;
  if (!event.isTrusted || !sosId || alertKey === seenAlertKey) return;
  seenAlertKey = alertKey;
  if (!(await postResponse('seen')).isStored) seenAlertKey = null;
}

// A person's scroll begins with one of these. A mail scanner can cause the scroll event itself.
for (const type of ['pointerdown', 'click', 'keydown', 'wheel']) {
  addEventListener(type, markSeen, { passive: true });
}

addEventListener('click', async (event) => {
  const button = event.target.closest('[data-response]');
  const { classList } = document.body;
  if (!button || classList.contains('sending')) return;
  showMessage(null);
  classList.add('sending');
  const { isStored, message } = await postResponse(button.dataset.response);
  showMessage(message);
  if (isStored) messageTimer = setTimeout(showMessage, MESSAGE_DURATION_MS);
  await refreshPage();
  // A response that timed out may still have arrived, and its button is then gone.
  if (!isStored && !button.isConnected) showMessage(null);
  // The second tap of a double tap must not press a button that has just appeared.
  setTimeout(() => classList.remove('sending'), DOUBLE_TAP_MS);
});

messageElement.addEventListener('click', () => showMessage(null));
addEventListener('offline', () => {
  setConnected(false);
  // This supersedes a request in flight, whose response would show the page as connected.
  refreshPage();
});
addEventListener('online', refreshPage);
// Opening a second link in the same tab changes only the fragment.
addEventListener('hashchange', () => location.reload());
document.addEventListener('visibilitychange', refreshPage);
refreshPage();
`;

/** Shows that a form is being sent, and ignores a second submission. The form works without it. */
export const FORM_SCRIPT = `
const { classList } = document.body;
addEventListener('submit', (event) => {
  if (classList.contains('sending')) event.preventDefault();
  classList.add('sending');
});
// The Back button can restore the page as it was left.
addEventListener('pageshow', () => classList.remove('sending'));
`;
