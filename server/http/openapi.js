import {OpenApiGeneratorV31} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';

const problem = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    errors: z.array(z.object({field: z.string(), code: z.string()})).optional(),
  })
  .meta({id: 'Problem'});

const upload = z.object({file: z.string().meta({format: 'binary'})});

function requestBody({body, takesFile}) {
  if (takesFile) {
    return {content: {'multipart/form-data': {schema: upload}}};
  }
  return body && {content: {'application/json': {schema: body}}};
}

const describeRoute = definition => ({
  type: 'route',
  route: {
    method: definition.method,
    path: definition.path.replace(/:(\w+)/g, '{$1}'),
    summary: definition.summary,
    'x-access': definition.access,
    security: definition.access === 'anyone' ? [] : [{bearer: []}],
    request: {
      params: definition.params,
      query: definition.query,
      headers: definition.headers,
      body: requestBody(definition),
    },
    responses: {
      [definition.status]: {description: 'Done'},
      default: {
        description: 'Refused',
        content: {'application/problem+json': {schema: problem}},
      },
    },
  },
});

export const describeApi = routes =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: {type: 'http', scheme: 'bearer'},
    },
    ...routes.map(describeRoute),
  ]).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Gyeol API', version: '1.0.0'},
  });
