import type {AppServices} from '../../../services/AppServices';

/** Makes the document picker return a file that contains `text`. */
export function stubPickedDocument(
  services: AppServices,
  text: string,
  sizeBytes = text.length,
) {
  const readText = jest.fn(async () => text);
  jest
    .spyOn(services.documentPicker, 'pickDocument')
    .mockResolvedValue({sizeBytes, readText});
  return {readText};
}
