import { mdiShieldLock } from '@mdi/js';
import { html } from 'hono/html';

import { type PolicySection, PRIVACY_POLICY, PRIVACY_POLICY_DATE } from '@domain/privacy-policy';

import { type Operator, renderOperatorContact } from './operator';
import { type Html, renderBrand, renderIcon, renderPage } from './page-layout';

const TITLE = 'Privacy policy';

function renderSection({ title, items }: PolicySection): Html {
  return html`<section class="card stack">
    <h2>${title}</h2>
    ${Object.values(items).map(
      (item) =>
        html`<div>
          <h3>${item.title}</h3>
          <p class="secondary">${item.subtitle}</p>
        </div>`,
    )}
  </section>`;
}

export function renderPrivacyPage(operator: Operator): Html {
  return renderPage(
    { title: TITLE },
    'card-page policy-page',
    html`${renderBrand()}
      <header class="card stack">
        <div class="emblem tone-primary" aria-hidden="true">${renderIcon(mdiShieldLock)}</div>
        <h1>${TITLE}</h1>
        <p class="secondary">
          The Waylight app is run by ${operator.name}, which is responsible for your data. We use it
          only to run Waylight. We never sell it, and there are no adverts.
        </p>
        <small>Last changed in ${PRIVACY_POLICY_DATE}</small>
      </header>
      ${Object.values(PRIVACY_POLICY).map(renderSection)}
      <section class="card stack">
        <h2>Contact us</h2>
        <p class="secondary">
          For anything about your data, ${renderOperatorContact(operator)}. We aren’t told about
          alerts, so this is no way to get help in an emergency.
        </p>
        <a class="button" href="../account/delete">Delete your account</a>
      </section>`,
  );
}
