import { declareJsonResponse, type EndpointTable } from './endpoint';

export const serviceEndpoints = {
  /** Liveness: the process responds. */
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    response: declareJsonResponse<{ status: 'ok' }>(),
  },
  /** Readiness: the process reaches the database. */
  getReadiness: {
    method: 'GET',
    path: '/ready',
    access: 'public',
    response: declareJsonResponse<{ status: 'ok' }>(),
  },
  getServiceInfo: {
    method: 'GET',
    path: '/service-info',
    access: 'public',
    response: declareJsonResponse<{ supportEmail: string; publicUrl: string }>(),
  },
} as const satisfies EndpointTable;
