// A database error's other fields can quote the row, and a path can be a credential.
const serializers = {
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
};

export const loggerOptions = ({ logLevel }) => ({ level: logLevel, serializers });
