export const WINSUM_FIRE = {
  capcodes: ['0401691'],
  text: 'P 1 BNN-01 BR woning Broederstraat Winsum Gr 011532',
};

export const DELFZIJL_FIRE = {
  capcodes: ['0400751'],
  text: 'P 2 BNN-03 BR container Landstraat Delfzijl 013032',
};

export const APPINGEDAM_ACCIDENT = {
  capcodes: ['0430112'],
  text: 'Ongeval/Wegvervoer/Letsel prio 1 Appingedam Dijkstraat',
};
