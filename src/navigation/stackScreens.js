/** Maps each pushed route to its loader. A screen's module loads on first use, not at launch. */
export const STACK_SCREENS = {
  ShiftEditor: () => require('../screens/shiftEditor/ShiftEditorScreen.js').ShiftEditorScreen,
  FirstWorkplace: () => require('../screens/welcome/FirstWorkplaceScreen.js').FirstWorkplaceScreen,
  Workplaces: () => require('../screens/workplaces/WorkplacesScreen.js').WorkplacesScreen,
  WorkplaceEditor: () =>
    require('../screens/workplaceEditor/WorkplaceEditorNavigator.js').WorkplaceEditorNavigator,
  RotationEditor: () =>
    require('../screens/rotationEditor/RotationEditorScreen.js').RotationEditorScreen,
  Export: () => require('../screens/export/ExportScreen.js').ExportScreen,
  Import: () => require('../screens/import/ImportScreen.js').ImportScreen,
  Paycheck: () => require('../screens/paycheck/PaycheckScreen.js').PaycheckScreen,
  PayStub: () => require('../screens/payStub/PayStubScreen.js').PayStubScreen,
  Currency: () => require('../screens/settings/CurrencyScreen.js').CurrencyScreen,
};
