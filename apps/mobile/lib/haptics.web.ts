const nothing = () => undefined;

export const haptics = { tap: nothing, success: nothing, error: nothing };
