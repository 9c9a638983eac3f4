import type { BillingDetails, FieldProblems } from '@receptionist/contract';
import { type Html, html } from './html';
import type { Visit } from './passes';
import type { View } from './view';

export function detailsPage(
  view: View,
  { scope, formToken }: Visit,
  details: Partial<BillingDetails>,
  problems: FieldProblems = {},
): Html {
  function field(name: keyof BillingDetails, control: (attributes: Html) => Html): Html {
    const problem = problems[name];
    const described = problem && html`aria-invalid="true" aria-describedby="${name}-problem"`;
    return html`<div>
      <label for="${name}">${view.text(name)}</label>
      ${control(html`id="${name}" name="${name}" ${described}`)}
      ${problem && html`<p id="${name}-problem" class="detail error" role="alert">${view.problem(problem)}</p>`}
    </div>`;
  }

  return view.page(
    { title: view.text('details'), back: view.backToBilling },
    html`<p>${view.text('detailsApply')}</p>
      <form class="card" method="post" action="${view.href('/details')}">
        <input type="hidden" name="formToken" value="${formToken}" />
        ${field('name', (attributes) => html`<input ${attributes} value="${details.name}" placeholder="${scope.business.name}" autocomplete="organization" />`)}
        ${field('address', (attributes) => html`<textarea ${attributes} rows="4" autocomplete="street-address">${details.address}</textarea>`)}
        ${field('taxNumber', (attributes) => html`<input ${attributes} value="${details.taxNumber}" autocapitalize="characters" spellcheck="false" />`)}
        <button class="button main">${view.text('save')}</button>
      </form>`,
  );
}
