import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import type { ModelRunner } from '@tonelle/engine/capture/model-runner';

const require = createRequire(import.meta.url);
const WASM_DIRECTORY = path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm');

type EmscriptenFactory = (options: { printErr: (line: string) => void }) => Promise<unknown>;

interface Runtime {
  compileModel: (modelBytes: Uint8Array) => Promise<ModelRunner>;
}

/** The Emscripten loader is a CommonJS script in an ES module package, so `require` cannot load it. */
function evaluateLoaderScript(filename: string): EmscriptenFactory {
  const source = `${readFileSync(filename, 'utf8')}\nreturn ModuleFactory;`;
  const script = compileFunction(source, ['require', '__dirname', '__filename'], { filename });
  return Reflect.apply(script, undefined, [require, WASM_DIRECTORY, filename]) as EmscriptenFactory;
}

/** LiteRT.js targets browsers: while it loads, this thread provides the globals of a Web Worker. */
async function loadAsWebWorker(printErr: (line: string) => void): Promise<void> {
  const scope: { ModuleFactory?: EmscriptenFactory; Module: object } = { Module: { printErr } };
  const importScripts = (filename: string): void => {
    scope.ModuleFactory = evaluateLoaderScript(filename);
  };
  const { warn } = console;
  Object.assign(globalThis, { self: scope, importScripts });
  // The only warning that loadLiteRt() logs with these options is that WebGPU is absent.
  console.warn = () => undefined;
  try {
    await loadLiteRt(WASM_DIRECTORY + path.sep);
  } finally {
    console.warn = warn;
    Reflect.deleteProperty(globalThis, 'self');
    Reflect.deleteProperty(globalThis, 'importScripts');
  }
}

/** Loads the LiteRT WebAssembly runtime. It rejects when called a second time in one thread. */
export async function loadRuntime(): Promise<Runtime> {
  const errorLines: string[] = [];
  await loadAsWebWorker((line) => {
    if (line.startsWith('ERROR')) errorLines.push(line);
  });

  async function compileModel(modelBytes: Uint8Array): Promise<ModelRunner> {
    const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });
    const inputShape = model.getInputDetails()[0]?.shape;
    return {
      async run(input) {
        const tensors = [new Tensor(input, inputShape)];
        try {
          const outputs = await model.run([...tensors]);
          tensors.push(...outputs);
          // run() resolves even when inference fails; the runtime's log is the only signal.
          if (errorLines.length > 0)
            throw new Error(`LiteRT inference failed: ${errorLines.splice(0).join(' ')}`);
          return outputs.map((output) => new Float32Array(output.toTypedArray().buffer));
        } finally {
          for (const tensor of tensors) tensor.delete();
        }
      },
    };
  }
  return { compileModel };
}
