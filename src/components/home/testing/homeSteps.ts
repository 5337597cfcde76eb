import { screen } from '@testing-library/react-native';

import { getPlanTemplate } from '@core/catalog';
import { createPlanProject } from '@core/project';

import { pressButton, renderSignedInApp } from '../../../../dev/testing/renderApp';

export function createPlan(name = 'Vanity') {
  return {
    ...createPlanProject(getPlanTemplate('base-cabinet'), { itemId: 'a', unit: 'mm' }),
    name,
  };
}

export function getCardLabels() {
  return screen
    .queryAllByLabelText(/, (Plan|Build) · /)
    .map((card) => card.props.accessibilityLabel);
}

export async function renderProject(content = createPlan()) {
  const app = await renderSignedInApp({ projects: [content] });
  return { ...app, projectId: app.projectIds[0] };
}

export async function pressMenuButtons(...names) {
  for (const name of ['Options for Vanity', ...names]) await pressButton(name);
}
