export const getPosition = async () => null;
