/** Methods that expo-gl declares but does not implement. */
const UNIMPLEMENTED_METHOD =
  /^(getBufferSubData|renderbufferStorageMultisample|compressedTex\w+|\w*Sync|getSyncParameter)$/;
const CONSTANT_NAME = /^[A-Z0-9_]+$/;

export interface FakeGlStats {
  /** Calls of `endFrameEXP`. */
  frameCount: number;
  /** Draw calls since the last `clear`. */
  drawCallCount: number;
  createdObjectCount: number;
  /** Buffers, programs, textures and other objects that have not been deleted. */
  liveObjects: Set<object>;
}

/**
 * A WebGL 2 context that draws nothing and counts what three's real renderer asks of it. Each
 * constant's value is its name.
 */
export function createFakeGlContext({ linkStatus = true } = {}) {
  const stats: FakeGlStats = {
    frameCount: 0,
    drawCallCount: 0,
    createdObjectCount: 0,
    liveObjects: new Set(),
  };
  const parameters: Record<string, unknown> = {
    VERSION: 'OpenGL ES 3.0',
    SCISSOR_BOX: [0, 0, 0, 0],
    VIEWPORT: [0, 0, 0, 0],
  };
  const members: Record<string, unknown> = {
    drawingBufferWidth: 1170,
    drawingBufferHeight: 2532,
    canvas: { addEventListener() {}, removeEventListener() {} },
    getContextAttributes: () => ({ alpha: true }),
    getExtension: () => null,
    getParameter: (name: string) => parameters[name] ?? 16,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramParameter: (_: object, name: string) => (name === 'LINK_STATUS' ? linkStatus : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    clear: () => (stats.drawCallCount = 0),
    drawElements: () => stats.drawCallCount++,
    drawElementsInstanced: () => stats.drawCallCount++,
    endFrameEXP: () => stats.frameCount++,
  };

  function createObject(): object {
    const object = { id: ++stats.createdObjectCount };
    stats.liveObjects.add(object);
    return object;
  }

  function createMember(name: string): unknown {
    if (CONSTANT_NAME.test(name)) return name;
    if (UNIMPLEMENTED_METHOD.test(name)) throw new Error(`expo-gl does not implement ${name}`);
    if (name.startsWith('create')) return createObject;
    if (name.startsWith('delete')) return (object: object) => stats.liveObjects.delete(object);
    return () => undefined;
  }

  const gl = new Proxy({} as WebGL2RenderingContext, {
    get: (_, name) =>
      typeof name === 'string' ? (members[name] ??= createMember(name)) : undefined,
  });
  return { gl, stats };
}
