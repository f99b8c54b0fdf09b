import cityListAssetId from '@tonelle/engine/data/cities.tsv';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns the `file:` URI of an asset. In an Android release build its own URI is only a resource name. */
export async function resolveAssetFileUri(assetId: number): Promise<string> {
  const { name, localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return localUri;
}

export async function readCityList(): Promise<string> {
  return new File(await resolveAssetFileUri(cityListAssetId)).text();
}
