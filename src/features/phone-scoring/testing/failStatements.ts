import type {FakeServices} from '../../../../dev/services/fakeServices';

/** Rejects each SQL statement that matches `pattern`, until the returned spy is restored. */
export async function failStatements(
  services: FakeServices,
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
