export const purchasePlans = async () => [];
