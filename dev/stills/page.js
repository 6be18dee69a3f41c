// The entry point of stills.html: the path tracer without the app, for scripts and tests.
import {restrictWebGl} from '../graphics/restrictWebGl';
import {exportScene} from './exportScene';
import {measureGpuMemory} from './measureGpuMemory';
import {measureRadiance} from './measureRadiance';
import {traceDesign} from './traceDesign';

restrictWebGl();
window.stills = {exportScene, measureGpuMemory, measureRadiance, traceDesign};
