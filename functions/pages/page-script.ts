/**
 * The script of the SOS pages. The server renders every state: this fetches the page again and
 * replaces each `data-region` element that changed, or all of <main> when `data-state` changed.
 */
export const PAGE_SCRIPT = `
const REFRESH_INTERVAL_MS = 4000;
const REQUEST_TIMEOUT_MS = 12000;
const FINAL_STATES = ['resolved', 'superseded', 'expired'];
let seenAlertRound = null;
let latestRequestIndex = 0;
let refreshTimer;

const getMain = (root) => root.querySelector('main');
const announce = (text) => (document.querySelector('#announcer').textContent = text);

// AbortSignal.timeout needs iOS 16, and a contact's phone may be older.
function fetchWithTimeout(url, options) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return fetch(url, { ...options, signal: controller.signal });
}

function setConnected(isConnected) {
  const wasConnected = !document.body.classList.contains('disconnected');
  document.body.classList.toggle('disconnected', !isConnected);
  if (wasConnected && !isConnected) announce('No connection. This page is not updating.');
  if (!wasConnected && isConnected) announce('Connected again.');
}

function applyPage(page) {
  if (getMain(page).dataset.state !== getMain(document).dataset.state) {
    getMain(document).replaceWith(getMain(page));
    document.title = page.title;
    announce(page.title);
    return;
  }
  getMain(document).dataset.alertRound = getMain(page).dataset.alertRound;
  for (const region of page.querySelectorAll('[data-region]:not([data-unchanged])')) {
    const current = document.querySelector('[data-region="' + region.dataset.region + '"]');
    if (current.isEqualNode(region)) continue;
    current.replaceWith(region);
    if (region.dataset.announced !== undefined) announce(region.textContent);
  }
}

async function refreshPage() {
  clearTimeout(refreshTimer);
  if (FINAL_STATES.includes(getMain(document).dataset.state)) return;
  const requestIndex = ++latestRequestIndex;
  const mapKey = document.querySelector('[data-map-key]')?.dataset.mapKey ?? '';
  try {
    const response = await fetchWithTimeout('?map=' + mapKey);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    if (requestIndex !== latestRequestIndex) return;
    // An error page, or a Wi-Fi sign-in page, has no state.
    const hasState = Boolean(getMain(page)?.dataset.state);
    setConnected(hasState);
    if (hasState) applyPage(page);
  } catch {
    if (requestIndex !== latestRequestIndex) return;
    setConnected(false);
  }
  refreshTimer = setTimeout(refreshPage, REFRESH_INTERVAL_MS);
}

// Resolves to true when the server stored the response, which it confirms with a redirect.
function postResponse(response) {
  const body = new URLSearchParams({ response });
  // keepalive: the tap may open the dialler or the maps app.
  return fetchWithTimeout(location.pathname, { method: 'POST', body, keepalive: true, redirect: 'manual' })
    .then(({ type }) => type === 'opaqueredirect', () => false);
}

async function markSeen(event) {
  const { alertRound } = getMain(document).dataset;
  if (!event.isTrusted || !alertRound || alertRound === seenAlertRound) return;
  seenAlertRound = alertRound;
  if (!(await postResponse('seen'))) seenAlertRound = null;
}

// A person's scroll begins with one of these. A mail scanner can cause the scroll event itself.
for (const type of ['pointerdown', 'click', 'keydown', 'wheel']) {
  addEventListener(type, markSeen, { passive: true });
}

addEventListener('submit', async (event) => {
  event.preventDefault();
  const error = document.querySelector('#response-error');
  error.hidden = true;
  document.body.classList.add('sending');
  error.hidden = await postResponse(new FormData(event.target).get('response'));
  await refreshPage();
  document.body.classList.remove('sending');
});

addEventListener('offline', () => setConnected(false));
addEventListener('online', refreshPage);
document.addEventListener('visibilitychange', refreshPage);
refreshTimer = setTimeout(refreshPage, REFRESH_INTERVAL_MS);
`;
