/** The format is described in `rules.ts`. */
export const HVAC_RULES = `
# Equipment
ac, air conditioner, air conditioning, aircon
ahu, air handler, fan coil
rtu, rooftop unit, package unit
mini split, ductless
hp ~> heat pump
condenser, cond, condensor
condensate, condensation, cond
evap, evaporator
swamp ~> evaporative
furn => furnace
heater ~> furnace
comp => compressor
copeland, scroll ~> compressor

# Capacitors, contactors and controls
cap, capacitator, capasitor => capacitor
duel, double capacitor, double cap, 2 in 1 cap, herm fan => dual
single cap, single capacitor, single run, fan cap, fan capacitor, blower cap, blower capacitor, motor cap, motor capacitor, oval cap => capacitor -dual
compressor cap, compressor capacitor, condenser cap, condenser capacitor, ac cap, ac capacitor, round cap => dual capacitor
# Said aloud, a 60/5 is a "sixty five", and dictation may write a 45/5 as 455.
65 ~> 60 5 capacitor
75 ~> 70 5 capacitor
85 ~> 80 5 capacitor
255 ~> 25 5 capacitor
305 ~> 30 5 capacitor
355 ~> 35 5 capacitor
405 ~> 40 5 capacitor
455 ~> 45 5 capacitor
505 ~> 50 5 capacitor
555 ~> 55 5 capacitor
605 ~> 60 5 capacitor
turbo 200, amrad, titan, mars, packard ~> capacitor
hard start, start assist, start kit, super boost, kickstart, spp6, spp5, 5 2 1, compressor saver, start booster, compressor booster, easy start, hard starter
start cap, start capacitor, soft start, booster, supco, kicker ~> hard start
contacter, contractor, contact, compressor relay, condenser relay, ac relay, definite purpose, dp contactor, magnetic switch => contactor
1 p, sp, 1 leg => 1 pole
2 p, dp, dual pole, 2 leg => 2 pole
3 p => 3 pole
1 pole => 1 p -trap
2 pole => 2 p -trap
3 pole => 3 p -trap
pull, poll ~> pole
transformer, xfmr, xformer, trans, tranny, xfrmr
step down, low voltage transformer, 24 volt transformer => control transformer, 24 volt transformer
low voltage, control voltage ~> 24 volt
fan relay, blower relay, 90 340, 90 380, switching relay, fan center
rib, ice cube, peanut relay, isolation relay, spst, spdt, dpdt ~> relay
time delay, td
time delay relay, delay on make, delay on break, delay timer, anti short cycle, short cycle timer
tdr, timer ~> time delay relay
sequencer, heat relay, strip relay, stack relay, heat strip relay, electric heat relay
heat strip, heat kit, strip heat, electric heat kit
control board, circuit board, ifc, furnace board, motherboard, pcb
defrost board, defrost control, defrost timer
thermostat, stat, t stat, thermo stat
thermo, wall control, temperature control, honeywell, white rodgers, braeburn, pro 1, emerson ~> thermostat
wifi, smart thermostat, smart stat, wireless thermostat, internet thermostat, connected thermostat ~> wi fi thermostat, wifi thermostat, smart thermostat
nest, ecobee, sensi => wi fi thermostat, wifi thermostat, smart thermostat
programmable, prog, setback, 7 day, 5 2 day, 5 1 1
nonprog, manual thermostat, manual stat, basic thermostat, basic stat, simple thermostat, dumb stat, dumb thermostat, cheap stat => nonprogrammable thermostat
digital ~> programmable, nonprogrammable
stat wire, t stat wire, control wire, low voltage wire, bell wire, brown wire, lv wire, thermostat cable => thermostat wire, thermostat cable
conductor, strand, core ~> wire, cable

# Furnaces
igniter, ignitor, ignighter
hsi, glow plug, glow bar, glow coil, glow stick, hot surface, silicon nitride, silicon carbide, hot rod => hot surface igniter, hot surface ignitor, hsi
hsi, glow plug, hot surface, ignition, lighter, sparker ~> igniter
flame sensor, flame rod, flame probe, flame detector, flame sensing rod, sensing rod, flame rectifier, flame eye, fire eye, sensor rod, flame sense
limit switch, high limit, hi limit switch, high temperature switch, overheat switch, thermal limit, temperature limit, main limit, plenum switch
klixon, snap disc, therm o disc, thermal switch, thermal cutoff ~> limit switch, rollout switch
rollout, flame rollout, manual reset limit, spill switch, manual reset switch
pressure switch, draft switch, vacuum switch, air switch, proving switch, air proving switch, inducer switch, diaphragm switch, vent switch
water column, wc, iwc, inch of water
inducer, draft motor, draft inducer, venter, combustion blower, combustion motor, exhaust motor
hx, heat exchanger
flue, b vent, vent pipe, smoke pipe

# Motors and belts
mtr => motor
condenser fan motor, condenser motor, outdoor fan motor, outdoor motor, outside fan motor, outdoor fan, outside fan, ofm, od motor, ac fan motor, ac fan, top fan
cfm ~> condenser fan motor
blower motor, indoor motor, indoor fan motor, indoor fan, inside fan motor, furnace motor, furnace fan, furnace fan motor, furnace blower, air handler motor, evaporator motor, evap motor, evap fan motor, ifm, id motor
dd => direct drive
psc, rescue motor, fasco, genteq, century ~> motor
ecm, variable speed motor, constant torque, evergreen
blower wheel, squirrel cage
fan blade, prop, propeller
fan belt, blower belt, drive belt, vee belt, motor belt, cogged belt => v belt
gates, browning ~> belt
sheave, pulley

# Refrigeration
drier, filter drier, filter dryer, line dryer, liquid dryer
dryer ~> drier
052, 082 => 1/4 drier
053, 083, 163, 303 => 3/8 drier
084, 164, 304 => 1/2 drier
lld, catch all, biflow, bi flow drier, sporlan ~> drier
ll, high side, small line => liquid line
suction line, vapor line, big line
acr, refrigeration, refrigerant copper, refrigerant fitting, ac copper, hvac copper
refrigerant, refer, reefer, line set, braze, brazing, suction, od, ac ~> acr
freon, refrigerant
puron, 410a
txv, tev, expansion valve
piston, orifice, metering device
reversing valve, 4 way valve
schrader, valve core, shrader
king valve, service valve
sil fos, brazing rod, stay silv, braze rod, phos copper
pipe insulation, armaflex, rubatex, tube insulation, line set insulation, foam insulation
armorflex, armor flex, arma flex, armacell, aeroflex, k flex, insul tube, tubolit, pipe wrap, pipe foam, foam wrap, foam sleeve, pipe sleeve, pool noodle, line insulation, suction insulation, suction line insulation, black foam, lagging => pipe insulation
foam, insul ~> insulation
line hide, slimduct, line set cover
coil cleaner, nu brite, evap foam
nitro, n2 => nitrogen

# Condensate
float switch, overflow switch, safe t switch, condensate switch, pan switch
wet switch, ss1, ss2, ss3, aquaguard, drain switch, water switch, flood switch, drain safety, safety float, water sensor, ez trap switch, drain pan switch, safety switch, kill switch => float switch
little giant, ac pump, drain pump, furnace pump, condo pump, aspen pump, sauermann, vcma, hartell, beckett pump => condensate pump
ez trap, easy trap, ac trap, running trap, ac drain trap, clear trap, furnace trap => condensate trap
neutralizer, neutraliser, acid neutralizer, neutra safe, limestone filter, acid trap, acid filter
pan tab, pan tablet, algae tablet, drain tablet

# Air
air filter, furnace filter, ac filter, return filter, hvac filter, pleated filter
1420 ~> 14 20 filter
1425 ~> 14 25 filter
1620 ~> 16 20 filter
1625 ~> 16 25 filter
2020 ~> 20 20 filter
2025 ~> 20 25 filter
pleat, filtrete, media filter, throwaway, aprilaire, paper filter ~> pleated filter, air filter
merv, murv, merve, mirv
mpr, fpr, marv, nerve ~> merv
duct, ductwork, ducting
sheet metal, tin, hard pipe, snap lock, galvanized ~> duct
adjustable, adj, swivel
start collar, starting collar, starter collar, takeoff, tab collar, spin in, dovetail collar, sticky collar, air tite, duct collar, tap in collar, plenum collar
flex duct, flexible duct, insulated flex
register, diffuser, supply grille
vent, grate, louver, grille, grill, vent cover, air vent, heat vent, supply vent ~> register, grille
grill, grille
rag, return grille, return air grille, return vent
boot, register box, register boot, can
mastic, duct sealant, duct butter, pookie
foil tape, silver tape, aluminum tape, metal tape
duck => duct
zip screw, sheet metal screw, sms
tek screw, self drilling, self tapper
tapping ~> drilling
panduit, duct tie, duct strap
thumb gum, permagum, duct seal, monkey putty
humidifier pad, aprilaire pad, water panel, evaporator pad
exhaust fan, bath fan, fart fan, vent fan, ventilation fan
`;
