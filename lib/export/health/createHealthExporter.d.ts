import type { HealthExporter } from '../HealthExporter';

/** The bundler resolves this module to its `.ios.ts` or `.android.ts` file. */
export function createHealthExporter(): HealthExporter;
