import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createPlan,
  getCardLabels,
  pressMenuButtons,
  renderProject,
} from '@/components/home/testing/homeSteps';
import { interceptRequests } from '@/stores/testing/networkSteps';
import { getProject, getProjects, syncDevices } from '@/stores/testing/projectSteps';
import { serializeProjectFile } from '@core/projectFile';
import { createSampleQuote } from '@core/quote/testing/sampleQuotes';

import { addDevice, signUpDevice } from '../../../../dev/testing/launchStores';
import { enterValue, pressButton, renderApp } from '../../../../dev/testing/renderApp';

describe('project menu', () => {
  it.each([
    ['Share', 'Share with client'],
    ['Quote', 'Quote'],
  ])('opens %s from %s', async (routeName, buttonName) => {
    const app = await renderProject();
    await pressMenuButtons(buttonName);
    expect(app.getRouteName()).toBe(routeName);
  });

  it('duplicates a project', async () => {
    await renderProject();
    await pressMenuButtons('Duplicate');
    expect(await screen.findByText('Vanity (copy)')).toBeOnTheScreen();
  });

  it('renames a project', async () => {
    await renderProject();
    await pressMenuButtons('Rename');
    await enterValue('Name', ' Guest vanity ');
    await pressButton('Rename');
    expect(getCardLabels()).toEqual(['Guest vanity, Plan · Today']);
  });

  it('refuses a blank name', async () => {
    await renderProject();
    await pressMenuButtons('Rename');
    await enterValue('Name', '  ');
    await pressButton('Rename');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('deletes a project after confirmation', async () => {
    await renderProject();
    await pressMenuButtons('Delete', 'Delete project');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('keeps a project when its deletion is cancelled', async () => {
    await renderProject();
    await pressMenuButtons('Delete', 'Keep project');
    expect(getCardLabels()).toEqual(['Vanity, Plan · Today']);
  });

  it('shows a failed write and keeps the project', async () => {
    const app = await renderProject();
    app.services.storage.failingWrites = /projects/;
    await pressMenuButtons('Delete', 'Delete project');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(getProjects(app)).toHaveLength(1);
  });

  describe('an unexpected error', () => {
    const error = new TypeError('undefined is not a function');

    async function failDuplication() {
      const app = await renderProject();
      jest.spyOn(app.account.projectActions, 'duplicateProject').mockRejectedValue(error);
      await pressMenuButtons('Duplicate');
      return app;
    }

    it('is shown as a general message', async () => {
      await failDuplication();
      expect(screen.getByRole('alert')).toHaveTextContent("That didn't work. Try again.");
    });

    it('is sent to the crash reporter', async () => {
      const { services } = await failDuplication();
      expect(services.crashReporter.errors).toEqual([error]);
    });
  });

  it("offers no Duplicate, Rename or Export for a newer app's project", async () => {
    const device = await signUpDevice();
    const otherDevice = await addDevice(device);
    await otherDevice.account.projectActions.addProject(createPlan());
    interceptRequests(device, /GET .*projects/, async (forward) => {
      const body = await (await forward()).text();
      return new Response(body.replace('base-cabinet', 'future-plan'));
    });
    await syncDevices(otherDevice, device);
    await renderApp(device);
    await pressMenuButtons();
    expect(screen.getByText(/made with a newer version/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Duplicate|Rename|Export/ })).toEqual([]);
  });
});

describe('photos', () => {
  it.each([
    ['Take a photo', 'camera'],
    ['Choose from library', 'library'],
  ])('uploads the photo from %s', async (buttonName, source) => {
    const app = await renderProject();
    await pressMenuButtons('Add a photo', buttonName);
    await act(() => syncDevices(app));
    expect(app.services.pickers.requestedSources).toEqual([source]);
    expect(app.services.network.requests).toContain(`POST /projects/${app.projectId}/photo`);
  });

  it('shows the drawing again after Remove photo', async () => {
    await renderProject();
    await pressMenuButtons('Add a photo', 'Take a photo', 'Remove photo', 'Done');
    expect(screen.getByTestId('design-picture', { hidden: true })).toBeOnTheScreen();
  });

  it('shows the drawing when the photo fails to load', async () => {
    const app = await renderProject();
    await pressMenuButtons('Add a photo', 'Take a photo', 'Done');
    await act(() => syncDevices(app));
    fireEvent(screen.getByTestId('project-photo'), 'error', { nativeEvent: { error: '404' } });
    expect(screen.getByTestId('design-picture', { hidden: true })).toBeOnTheScreen();
  });

  it('sets no photo when the picker is cancelled', async () => {
    const app = await renderProject();
    app.services.pickers.photoResult = { status: 'cancelled' };
    await pressMenuButtons('Add a photo', 'Take a photo');
    expect(getProject(app, app.projectId).photoSource).toBeNull();
  });

  it('links to the system settings when the camera permission is denied', async () => {
    const { services } = await renderProject();
    services.pickers.photoResult = { status: 'permissionDenied' };
    await pressMenuButtons('Add a photo', 'Take a photo', 'Open device settings');
    expect(services.pickers.hasOpenedAppSettings).toBe(true);
  });
});

describe('project files', () => {
  const quote = createSampleQuote();
  const getExportedFile = ({ services }) =>
    JSON.parse(services.files.saved.get('Vanity.json').text);

  async function importText(fileText) {
    const app = await renderProject();
    app.services.pickers.fileText = fileText;
    await pressButton('Import');
    return app;
  }

  it('imports a file as a new project', async () => {
    await importText(serializeProjectFile(createPlan()));
    expect(getCardLabels()).toEqual(['Vanity, Plan · Today', 'Vanity, Plan · Today']);
  });

  it('shows a refusal and adds no project', async () => {
    const app = await importText('{"panels":[]}');
    expect(screen.getByText(/^This file is from another app/)).toBeOnTheScreen();
    expect(getProjects(app)).toHaveLength(1);
  });

  it('shows no error when the picker is cancelled', async () => {
    await importText(null);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves and shares the project file on Export', async () => {
    const app = await renderProject();
    await pressMenuButtons('Export');
    expect(getExportedFile(app)).toEqual({ format: 'kerfbench', ...createPlan() });
    expect(app.services.files.sharedFileNames).toEqual(['Vanity.json']);
  });

  it('omits the quote by default', async () => {
    const app = await renderProject({ ...createPlan(), quote });
    await pressMenuButtons('Export', 'Export');
    expect(getExportedFile(app)).not.toHaveProperty('quote');
  });

  it('exports the quote when Include prices is on', async () => {
    const app = await renderProject({ ...createPlan(), quote });
    await pressMenuButtons('Export');
    fireEvent.press(screen.getByRole('switch', { name: 'Include prices' }));
    await pressButton('Export');
    expect(getExportedFile(app).quote).toMatchObject(quote);
  });
});
