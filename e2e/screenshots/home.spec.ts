import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { createSampleQuote } from '../../core/quote/testing/sampleQuotes';
import { API_ERRORS } from '../../core/sync';
import { createNamedProject, createProProjects } from '../../server/dev/seedProjects';
import { callApi, createAccount, saveProject } from '../support/accounts';
import { enterValue, openCard, tapButton } from '../support/controls';
import { pickFile } from '../support/files';
import { expect, submitSignIn, test } from '../support/fixtures';

const PULL_URL = /\/projects\?/;

test('Home without projects', async ({ page, signIn, saveScreenshot }) => {
  const heldRoutes = [];
  await page.route(PULL_URL, (route) => void heldRoutes.push(route));
  await signIn();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await saveScreenshot('home-loading');

  await page.route(PULL_URL, (route) => route.abort());
  await heldRoutes[0].abort();
  await expect(page.getByText("Couldn't load your projects")).toBeVisible();
  await saveScreenshot('home-load-error');

  await page.unrouteAll();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await saveScreenshot('home-empty');

  await pickFile(page, 'Import', 'package.json');
  await expect(page.getByText('This file is from another app.')).toBeVisible();
  await saveScreenshot('home-import-refused');
});

test('Home with projects', async ({ page, openApp, saveScreenshot }) => {
  const [account] = await Promise.all([createAccount(), openApp()]);
  for (const [index, content] of createProProjects().entries()) {
    await saveProject(
      account,
      content,
      dayjs()
        .subtract(index ** 2, 'day')
        .toDate(),
    );
  }
  await submitSignIn(page, account);
  await expect(page.getByText('All changes synced')).toBeVisible();
  await saveScreenshot('home');

  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('room');
  await expect(page.getByText('Alder Street kitchen')).toBeHidden();
  await saveScreenshot('home-search');
  await page.getByRole('searchbox').fill('gazebo');
  await expect(page.getByText('No projects found')).toBeVisible();
  await saveScreenshot('home-search-empty');
  await tapButton(page, 'Cancel search');

  await tapButton(page, 'Options for Alder Street kitchen');
  await expect(page.getByText('Duplicate')).toBeVisible();
  await saveScreenshot('home-menu');
  await tapButton(page, 'Delete');
  await expect(page.getByText('Delete this project?')).toBeVisible();
  await saveScreenshot('home-delete');
  await tapButton(page, 'Keep project');

  await tapButton(page, 'Options for Alder Street kitchen');
  await tapButton(page, 'Add a photo');
  await pickFile(page, 'Choose from library', 'assets/icon.png');
  await expect(page.getByText('Remove photo')).toBeVisible();
  await expect(page.getByText('All changes synced')).toBeVisible();
  await expect(page.getByRole('dialog').locator('img').last()).toBeVisible();
  await saveScreenshot('home-photo');
  await tapButton(page, 'Done');

  await page.context().setOffline(true);
  await tapButton(page, 'Options for Alder Street kitchen');
  await tapButton(page, 'Rename');
  await expect(page.getByText('Rename project')).toBeVisible();
  await saveScreenshot('home-rename');
  await enterValue(page, 'Name', 'Kitchen and utility room, '.repeat(5).slice(0, 120));
  await expect(page.getByText('1 project not synced')).toBeVisible();
  await saveScreenshot('home-offline-long-name');
});

test('Home with projects that need attention', async ({ page, signIn, saveScreenshot }) => {
  const newerProject = createNamedProject('Study bookcase', 'bookcase');
  newerProject.items[0].generatorVersion += 1;
  const { token, projectRows } = await signIn({
    projects: [createNamedProject('Hall chest', 'chest-of-drawers'), newerProject],
  });
  const [chest] = projectRows;
  const concurrentEdit = { ...chest, name: 'Oak chest', revisionId: randomUUID(), ancestorIds: [] };
  await callApi('PUT', `/projects/${chest.id}`, { token, body: concurrentEdit });
  const { status, message } = API_ERRORS.body_too_large;
  await page.route(`**/projects/${chest.id}`, (route) =>
    route.fulfill({ status, json: { code: 'body_too_large', message } }),
  );
  await tapButton(page, 'Options for Hall chest');
  await tapButton(page, 'Rename');
  await enterValue(page, 'Name', 'Landing chest');
  await expect(page.getByText('Not synced', { exact: true })).toBeVisible();
  await expect(page.getByText('Conflict', { exact: true })).toBeVisible();
  await saveScreenshot('home-flags');

  await tapButton(page, 'Options for Oak chest (conflict copy)');
  await expect(page.getByText('was changed on two devices')).toBeVisible();
  await saveScreenshot('home-conflict-copy');
  await tapButton(page, 'Close');

  await callApi('POST', '/auth/logout', { token });
  await page.route(PULL_URL, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: `Bearer ${token}` } }),
  );
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await saveScreenshot('home-session-expired');
  await tapButton(page, 'Sign in again');
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  await saveScreenshot('home-sign-in-again');
});

test('a quoted project that another device deletes', async ({ page, signIn, saveScreenshot }) => {
  const { token, projectRows } = await signIn({
    projects: [
      { ...createNamedProject('Hall chest', 'chest-of-drawers'), quote: createSampleQuote() },
    ],
  });
  await tapButton(page, 'Options for Hall chest');
  await tapButton(page, 'Export');
  await expect(page.getByText('Include prices')).toBeVisible();
  await saveScreenshot('home-export-prices');
  await tapButton(page, 'Close');

  await openCard(page, 'Hall chest');
  await page.context().setOffline(true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  const [{ id, version, revisionId }] = projectRows;
  const body = {
    version: version + 1,
    updatedAt: new Date(),
    revisionId: randomUUID(),
    ancestorIds: [revisionId],
  };
  await callApi('DELETE', `/projects/${id}`, { token, body });
  await page.context().setOffline(false);
  await expect(page.getByText('This project is gone')).toBeVisible();
  await saveScreenshot('project-deleted');
});

test('Home with an unsaved draft', async ({ page, signIn, saveScreenshot }) => {
  await signIn({ projects: createProProjects() });
  await tapButton(page, 'From catalog');
  await page.getByRole('searchbox').fill('Base cabinet');
  await openCard(page, 'Base cabinet');
  await enterValue(page, 'Width', '800');
  await page.reload();
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await saveScreenshot('home-draft');

  await tapButton(page, 'Discard Base cabinet');
  await expect(page.getByText('Discard this draft?')).toBeVisible();
  await saveScreenshot('home-discard-draft');
});
