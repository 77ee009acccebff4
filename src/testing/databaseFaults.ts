import type {AppServices} from '../services/AppServices';

/** Every query rejects until the returned spy is restored. */
export async function failQueries(services: AppServices) {
  return jest
    .spyOn(await services.openDatabase(), 'queryRows')
    .mockRejectedValue(new Error('disk I/O error'));
}

export async function hangQueries(services: AppServices) {
  jest
    .spyOn(await services.openDatabase(), 'queryRows')
    .mockReturnValue(new Promise(() => {}));
}

/** Rejects each SQL statement that matches `pattern`, until the returned spy is restored. */
export async function failStatements(
  services: AppServices,
  pattern = /^insert/,
) {
  const connection = await services.openDatabase();
  const {runStatement} = connection;
  return jest
    .spyOn(connection, 'runStatement')
    .mockImplementation((sql, parameters) =>
      pattern.test(sql)
        ? Promise.reject(new Error('database or disk is full'))
        : runStatement(sql, parameters),
    );
}
