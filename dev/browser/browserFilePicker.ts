export const pickFile = async () => null;
