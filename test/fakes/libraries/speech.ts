// Replaces @trimheight/speech.

export const speechModule = {
  transcribeFile: jest.fn(
    async (
      _path: string,
      _dataOffset: number,
      _sampleRate: number,
      _vocabulary: string[],
    ): Promise<string[]> => [],
  ),
};
