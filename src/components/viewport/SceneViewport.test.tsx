import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { createRef } from 'react';
import { AppState, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Text as SvgText } from 'react-native-svg';

import { StoresProvider } from '@/stores/StoresProvider';
import { createSampleDesign, createSampleItem } from '@core/drawing/testing/sampleDesigns';

import { SceneViewport } from './SceneViewport';
import { useSceneProjection } from './useSceneProjection';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createFakeGlContext } from '../../../dev/testing/fakeGlContext';
import { launchStores } from '../../../dev/testing/launchStores';

jest.unmock('react-native-svg');

const Stack = createNativeStackNavigator();
const params = { widthMm: 609.6, heightMm: 762, depthMm: 558.8 };
const design = createSampleDesign([createSampleItem('base-cabinet', { params })]);

async function renderViewport(props = {}) {
  const services = createTestServices();
  const stores = await launchStores(services);
  const ref = createRef();
  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <StoresProvider services={services} stores={stores}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Viewport">
              {() => (
                <SceneViewport ref={ref} design={design} accessibilityLabel="3D view" {...props} />
              )}
            </Stack.Screen>
            <Stack.Screen name="Other" component={View} />
          </Stack.Navigator>
        </NavigationContainer>
      </StoresProvider>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('scene-viewport'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return { handle: ref.current, navigation, services };
}

function runFrames() {
  act(() => jest.advanceTimersByTime(1000));
}

function createContext(context = createFakeGlContext()) {
  act(() => screen.UNSAFE_getByType(GLView).props.onContextCreate(context.gl));
  runFrames();
  return context.stats;
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

// React Native defines `self`, which three's renderer needs, and its Jest preset does not.
beforeAll(() => {
  globalThis.self = globalThis;
});

describe('GL context', () => {
  it('presents its frames with endFrameEXP', async () => {
    await renderViewport();
    expect(createContext().frameCount).toBeGreaterThan(0);
  });

  it('draws the whole design again after a second onContextCreate', async () => {
    await renderViewport();
    const first = createContext();
    const second = createContext();
    expect(second.frameCount).toBeGreaterThan(0);
    expect(second.drawCallCount).toBe(first.drawCallCount);
    expect(second.createdObjectCount).toBe(first.createdObjectCount);
  });

  it('stops drawing to a replaced context', async () => {
    const { handle } = await renderViewport();
    const first = createContext();
    const { frameCount } = first;
    createContext();
    handle.zoomBy(2);
    runFrames();
    expect(first.frameCount).toBe(frameCount);
  });

  it('draws nothing while its screen is not focused', async () => {
    const { handle, navigation } = await renderViewport();
    const stats = createContext();
    const { frameCount } = stats;
    act(() => navigation.navigate('Other'));
    handle.zoomBy(2);
    runFrames();
    expect(stats.frameCount).toBe(frameCount);
  });

  it('redraws when the app returns from the background', async () => {
    await renderViewport();
    const stats = createContext();
    setAppState('background');
    const { frameCount } = stats;
    setAppState('active');
    runFrames();
    expect(stats.frameCount).toBeGreaterThan(frameCount);
  });

  it.each([
    ['the renderer cannot start', { gl: {} }],
    ['a shader does not link', createFakeGlContext({ linkStatus: false })],
  ])('shows the drawing and reports the error when %s', async (_, context) => {
    const { services } = await renderViewport();
    createContext(context);
    expect(screen.getByTestId('design-picture', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(services.crashReporter.errors).not.toHaveLength(0);
  });
});

describe('interaction', () => {
  it('passes the tapped panel to onTap', async () => {
    const onTap = jest.fn();
    const { handle } = await renderViewport({ onTap });
    const point = handle.projectPoint({ x: 150, y: 400, z: 570 });
    fireGestureHandler(getByGestureTestId('scene-tap'), [point]);
    expect(onTap.mock.calls[0][0].panel.part.role).toBe('door');
  });

  it('zooms with a pinch', async () => {
    const { handle } = await renderViewport();
    const { pointsPerMm } = handle.getProjection();
    fireGestureHandler(getByGestureTestId('scene-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
    ]);
    expect(handle.getProjection().pointsPerMm).toBeCloseTo(2 * pointsPerMm);
  });

  it('fits the design on a double tap', async () => {
    const { handle } = await renderViewport();
    const fitted = handle.getProjection();
    handle.zoomBy(3, { x: 20, y: 20 });
    fireGestureHandler(getByGestureTestId('scene-double-tap'));
    expect(handle.getProjection()).toEqual(fitted);
  });

  it('reports threeQuarter when a drag orbits away from the front view', async () => {
    const onViewChange = jest.fn();
    const { handle } = await renderViewport({ onViewChange });
    handle.setView('front');
    fireGestureHandler(getByGestureTestId('scene-drag'), [
      { translationX: 0 },
      { translationX: 20 },
      { translationX: 40 },
    ]);
    expect(onViewChange.mock.calls).toEqual([['front'], ['threeQuarter']]);
  });

  it('offers the camera to a screen reader', async () => {
    const { handle } = await renderViewport();
    fireEvent(screen.getByLabelText('3D view'), 'accessibilityAction', {
      nativeEvent: { actionName: 'turnRight' },
    });
    expect(handle.getProjection().azimuthDeg).toBe(0);
  });
});

describe('overlays', () => {
  it('labels dimension lines in the given unit', async () => {
    await renderViewport({ dimensions: { unit: 'in', finePrecision: false } });
    const labels = screen.UNSAFE_getAllByType(SvgText).flatMap(({ props }) => props.children);
    expect(labels).toEqual(['24', '30', '22']);
  });

  it('renders a child again when the camera moves', async () => {
    function Azimuth() {
      return <View testID={`azimuth-${useSceneProjection().azimuthDeg}`} />;
    }
    const { handle } = await renderViewport({ children: <Azimuth /> });
    act(() => handle.setView('side'));
    expect(screen.getByTestId('azimuth-90')).toBeOnTheScreen();
  });
});
