import type {AppServices} from '../../../services/AppServices';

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
