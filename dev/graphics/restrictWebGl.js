const UNIMPLEMENTED_METHODS = [
  'clientWaitSync',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
  'deleteSync',
  'fenceSync',
  'getActiveUniformBlockParameter',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'getSyncParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'isSync',
  'renderbufferStorageMultisample',
  'waitSync',
];

const UNIMPLEMENTED_PARAMETERS = [
  'COPY_READ_BUFFER_BINDING',
  'COPY_WRITE_BUFFER_BINDING',
  'DRAW_FRAMEBUFFER_BINDING',
  'READ_FRAMEBUFFER_BINDING',
  'RENDERBUFFER_BINDING',
  'SAMPLER_BINDING',
  'TEXTURE_BINDING_2D',
  'TEXTURE_BINDING_2D_ARRAY',
  'TEXTURE_BINDING_3D',
  'TEXTURE_BINDING_CUBE_MAP',
  'TRANSFORM_FEEDBACK_BINDING',
  'TRANSFORM_FEEDBACK_BUFFER_BINDING',
  'UNIFORM_BUFFER_BINDING',
  'VERTEX_ARRAY_BINDING',
];

// expo-gl's own web view calls WEBGL_lose_context when it unmounts.
const AVAILABLE_EXTENSIONS = [
  'EXT_color_buffer_half_float',
  'EXT_texture_filter_anisotropic',
  'WEBGL_lose_context',
];

/** expo-gl reports these, although the hardware cannot filter 32-bit floats. */
const MISREPORTED_EXTENSIONS = [
  'OES_texture_float_linear',
  'OES_texture_half_float_linear',
];

/** The number of arguments before srcOffset and length, which expo-gl ignores. */
const HONOURED_ARGUMENT_COUNTS = {
  bufferData: 3,
  bufferSubData: 3,
  readPixels: 7,
  texImage2D: 9,
  texSubImage2D: 9,
  texImage3D: 10,
  texSubImage3D: 11,
};

const IOS_LIMITS = {
  MAX_COLOR_ATTACHMENTS: 4,
  MAX_DRAW_BUFFERS: 4,
  MAX_TEXTURE_IMAGE_UNITS: 16,
  MAX_TEXTURE_SIZE: 4096,
};

const ERROR_CHECK_DELAY_MS = 1000;

function throwUnsupported(call) {
  const error = new Error(`GL error: expo-gl does not support ${call}`);
  // Logged as well, so that a test fails even if the caller catches the error.
  console.error(error.message);
  throw error;
}

function wrapMethod(prototype, name, wrapper) {
  const original = prototype[name];
  prototype[name] = function callWrapper(...args) {
    return wrapper(this, args, (...nextArgs) => original.apply(this, nextArgs));
  };
}

function restrictQueries(prototype) {
  wrapMethod(prototype, 'getParameter', (gl, [parameter], callOriginal) => {
    const hasValue = name => gl[name] === parameter;
    const unimplementedName = UNIMPLEMENTED_PARAMETERS.find(hasValue);
    if (unimplementedName) {
      throwUnsupported(`getParameter(${unimplementedName})`);
    }
    return (
      IOS_LIMITS[Object.keys(IOS_LIMITS).find(hasValue)] ??
      callOriginal(parameter)
    );
  });
  wrapMethod(prototype, 'getExtension', (gl, [name], callOriginal) => {
    if (MISREPORTED_EXTENSIONS.includes(name)) {
      return {};
    }
    return AVAILABLE_EXTENSIONS.includes(name) ? callOriginal(name) : null;
  });
  prototype.getSupportedExtensions = () => [
    ...AVAILABLE_EXTENSIONS,
    ...MISREPORTED_EXTENSIONS,
  ];
}

function restrictTransfers(prototype) {
  for (const [name, count] of Object.entries(HONOURED_ARGUMENT_COUNTS)) {
    wrapMethod(prototype, name, (gl, args, callOriginal) => {
      if (args.slice(count).some(Boolean)) {
        throwUnsupported(`an offset or length in ${name}`);
      }
      if (args.at(-1) instanceof HTMLCanvasElement) {
        throwUnsupported(`a canvas in ${name}`);
      }
      return callOriginal(...args);
    });
  }
  wrapMethod(prototype, 'readPixels', (gl, args, callOriginal) => {
    if (args[4] !== gl.RGBA) {
      throwUnsupported(`readPixels with format ${args[4]}`);
    }
    return callOriginal(...args);
  });
  wrapMethod(prototype, 'pixelStorei', (gl, [name, value], callOriginal) => {
    if (name === gl.UNPACK_FLIP_Y_WEBGL || name === gl.UNPACK_ALIGNMENT) {
      callOriginal(name, value);
    }
  });
}

// A browser renames identifiers before compiling; a device's driver gets the source as written.
function restrictShaders(prototype) {
  wrapMethod(prototype, 'shaderSource', (gl, args, callOriginal) => {
    if (/\.length\b(?!\s*\()/.test(args[1])) {
      throwUnsupported('a struct member named length, on some drivers');
    }
    callOriginal(...args);
  });
}

// A native GL view can be captured at any time; a browser's canvas reads blank by default.
function preserveDrawingBuffers(prototype) {
  wrapMethod(prototype, 'getContext', (canvas, [type, options], callOriginal) =>
    callOriginal(type, {...options, preserveDrawingBuffer: true}),
  );
}

/** Logs the context's pending GL error, if it has one. */
export function reportGlError(gl) {
  const code = gl.getError();
  if (code !== gl.NO_ERROR && code !== gl.CONTEXT_LOST_WEBGL) {
    console.error(`GL error: getError returned 0x${code.toString(16)}`);
  }
}

// getError waits for the GPU, so it runs once drawing has paused.
function reportErrorsAfterDrawing(prototype) {
  const timers = new WeakMap();
  for (const name of ['drawArrays', 'drawElements']) {
    wrapMethod(prototype, name, (gl, args, callOriginal) => {
      clearTimeout(timers.get(gl));
      timers.set(gl, setTimeout(reportGlError, ERROR_CHECK_DELAY_MS, gl));
      callOriginal(...args);
    });
  }
}

/**
 * Restricts every WebGL 2 context of the page to what expo-gl offers on iOS.
 * An unsupported call or a GL error is logged as "GL error: …" with
 * console.error. Call it once, before the first context is created.
 */
export function restrictWebGl() {
  const {prototype} = WebGL2RenderingContext;
  for (const name of UNIMPLEMENTED_METHODS) {
    prototype[name] = () => throwUnsupported(name);
  }
  restrictQueries(prototype);
  restrictTransfers(prototype);
  restrictShaders(prototype);
  reportErrorsAfterDrawing(prototype);
  preserveDrawingBuffers(HTMLCanvasElement.prototype);
}
