/** The format is described in `rules.ts`. */
export const PLUMBING_RULES = `
# Fittings
90, 1/4 bend => 90 elbow, 1/4 bend, elbow -45 -22.5 -60
45, 1/8 bend => 45 elbow, 1/8 bend
1/16 bend, 22 elbow, 22 degree => 22.5, 1/16 bend
1/6 bend => 60 elbow
el, l, bend, corner ~> elbow
t, tea => tee
y, why => wye
long sweep, long turn, long radius
sweep, lr => long sweep, sweep
street, st ~> street, spigot hub
drop ear, drop elbow, wing elbow, wingback, shower elbow
sanitary tee, san tee, sani tee, santy
combo, combination wye, tee wye, wye 1/8 bend
coupling, coupler
couple, collar, splice, joiner, connector, union ~> coupling
slip coupling, repair coupling, no stop coupling
reducer coupling, reducing coupling, bell reducer
increaser, bell, bushing ~> reducer, reducing
bush => bushing
end cap, end stop
end cap, test cap, stopper, blank ~> cap, plug
cap ~> end stop
cleanout, co
test tee ~> cleanout
fitting ~> adapter, bushing, coupling, elbow, tee, union
male, mpt
female, fpt
ma, mail adapter, male iron pipe, male thread, outside thread => male adapter, mpt adapter
fa, female iron pipe, female thread, inside thread => female adapter, fpt adapter
mail => male
npt, ips, threaded, thread ~> mpt, fpt, male, female
mht, ght, hose thread, garden hose thread
compression, comp
ferrule, olive, compression sleeve, compression ring
dielectric, di electric, insulating union, isolation union
water heater union, galvanic union, dialectic, die electric, dielectic => dielectric
close nipple, all thread nipple
shoulder nipple, short nipple, pipe stub ~> nipple
stub out, bullet
manifold, manabloc
barb, insert fitting, barbed
desanco, marvel adapter, trap adapter

# Pipe and ways of joining it
push fit, push to connect, push on, sharkbite
gatorbite, tectite, probite, shark, push lock, speedfit, john guest, push in fitting, no solder, shark bait, bite, push connect => push fit
quick connect, quick fitting, slip on, stab on, snap on ~> push fit
propress, press fit, viega, pro pressed => press
megapress, zoomlock, powerpress, streamline press ~> press
sweat, solder, soldered, wrot, wrought, cxc ~> copper -press -crimp -strap, sweat
cu, coper, cooper => copper
copper, sweat ~> wrot, cxc, cxm, cxf, ftgxc
cxm => copper male, copper mpt
cxf => copper female, copper fpt
male => cxm
female => cxf
hxh, hub x hub
pecs, pecks, packs, pax, peck, pix => pex
uponor, wirsbo, propex, aquapex, zurn, apollo, rehau, poly ~> pex
pex a, expansion pex, propex
crimp, crimp fitting, barb ~> pex
crimp ring, pex ring, copper ring
crimp band, pex band, crimp sleeve, pex crimp => crimp ring
cinch clamp, pinch clamp, cinch ring, oetiker, ear clamp, pex clamp
cinch clamp, pinch clamp, cinch ring, oetiker, pex clamp ~> crimp ring
flowguard, see pvc, c pvc => cpvc
plastic, glue fitting, solvent weld, charlotte, spears ~> pvc, cpvc, abs
drain, waste, sewer, schedule 40 ~> dwv, pvc
black iron, black steel, black pipe, black malleable, blk mi
bi, bmi, blk mall, malleable, gas pipe, iron pipe => black iron
gas, steel, pipe ~> black iron
ci => cast iron
ss, stainless
metal ~> steel, iron
tube, tubing
tube, tubing, line, roll, coil, stick ~> pipe, tubing
pipe, hose ~> tubing, tube
csst, gastite, tracpipe, wardflex, counterstrike, corrugated stainless
pb, quest, qest => polybutylene
poly, hdpe ~> polyethylene
fernco, flexible coupling, rubber coupling
furnco, fern co, rubber boot, rubber sleeve, flex coupling, rubber connector, caulder coupling, indiana seal, qwik coupling => fernco
no hub, hubless, nh
mission band, mission coupling, husky band, husky, shielded coupling, banded coupling, cast iron band, cast iron coupling, clamp all, proflex, mj band, no hub band, no hub clamp => no hub coupling, shielded coupling
mission, band ~> no hub coupling, flexible coupling
jim cap, qwik cap, rubber cap, flexible cap
dresser coupling, compression coupling
repair clamp, band aid, full circle clamp

# Hangers
strap, clamp, clip, hanger, bracket, support ~> strap, clamp, hanger
pipe strap, pipe clamp, pipe clip, pipe hanger, tube strap, u strap, saddle ~> 2 hole strap, strap
plumbers tape, hanger strap, perforated strap, strap iron, hanger iron, band iron
j hook, talon, nail clamp
all thread, threaded rod, ready rod, redi rod
strut, unistrut, superstrut, kindorf
hose clamp, worm clamp, gear clamp, jubilee clip, radiator clamp
nail plate, stud guard, kick plate, strike plate, nail guard
escutcheon, trim ring, beauty ring, floor and ceiling plate, sure grip flange

# Valves
bv, lever valve, 1/4 turn valve, full port, full flow valve => ball valve
shutoff, shut off valve, cut off, cut off valve, isolation valve, stop valve, stopcock, water valve ~> stop -coupling, ball valve -gas, shutoff
main shutoff, main valve, main water valve ~> ball valve -gas, gate valve
angle stop, angle valve, angle shutoff, angle supply valve
straight stop, straight valve, straight shutoff
supply stop, fixture stop, speedy valve, speedway valve, sink valve, sink shutoff, under sink shutoff, under sink valve, toilet shutoff, toilet stop, toilet stop valve, lav stop, brasscraft, dahl, compression stop, compression valve => angle stop, straight stop
gas cock, gas stop, gas shutoff, gas cut off, yellow handle => gas ball valve, gas shutoff, gas cock
prv, pressure reducing, pressure regulator, pressure regulating
water regulator, water pressure valve, pressure reducer, water pressure regulator, reg valve => prv
regulator, wilkins, watts, cash acme ~> pressure reducing
hose bibb, sillcock, wall hydrant, outdoor faucet, hose faucet
spigot, spicket, spiket, outside faucet, outside spigot, outdoor spigot, hose spigot, garden faucet, garden tap, outside tap, hose valve, bibcock, wall faucet, yard faucet, woodford, prier => hose bibb
hydrant ~> hose bibb
frost free, frost proof, freezeless, freeze proof, anti freeze faucet, non freeze, no freeze
boiler drain, drain cock, drain valve, sediment faucet
check valve, non return valve, 1 way valve, swing check, spring check
vacuum breaker, anti siphon, pvb, avb
backflow, rpz, double check, reduced pressure zone
mixing valve, tempering valve, anti scald valve, tmv
saddle valve, piercing valve, self tapping valve, vampire valve
hammer arrestor, hammer arrester, mini rester, shock arrestor
aav, air admittance, studor, studor vent, cheater vent, auto vent, sure vent, mechanical vent
washer box, washing machine box, laundry box

# Supplies, drains and faucets
supply line, supply tube, supply hose, supply connector
flex line, flex supply, flex hose, flexi, speedy, speedway, riser, water line, braided hose, braided line, steel braided, feed line, no burst, supplies ~> supply line, braided connector
faucet connector, faucet hose, faucet line, sink line, sink hose, sink supply, sink connector, lav supply, lav line, lav riser, basin supply => faucet supply, faucet connector
toilet connector, toilet hose, toilet line, closet riser, tank supply => toilet supply, toilet connector
hose, connector ~> supply line
fridge, refrigerator ~> ice maker
washer hose, washing machine hose, laundry hose
dw => dishwasher
lav, lavatory, bathroom sink, basin
lav, sink, tap ~> faucet
bath, bathroom
bathtub, tub
ptrap, j bend, sink trap, u bend, drain trap, tubular trap, pee trap, pea trap, slip joint trap => p trap, j bend
kitchen trap, kitchen sink trap => 1-1/2 p trap
lav trap, bathroom trap, bathroom sink trap => 1-1/4 p trap
gooseneck, s trap ~> trap
sj, slip joint
tailpiece, extension tube, tail pipe
continuous waste, end outlet waste, center outlet waste
pop up, po plug, lav drain, pop up assembly
waste and overflow, bath waste, tub drain, trip waste
basket strainer, sink strainer, sink basket, kitchen strainer, strainer basket, duo strainer
basket, kitchen drain, sink drain, crumb cup ~> sink strainer
disposal, disposer
insinkerator, ise, badger, garburator, waste king, food grinder, garbage grinder, sink grinder, waste disposal => disposal
pigtail, power cord, appliance cord, disposal plug ~> cord
bar, stick ~> rod
cartridge, stem ~> cartridge, stem
moen, delta, kohler, pfister, posi temp ~> cartridge, faucet
aerator, faucet screen
shower arm, shower neck
tub spout, bath spout, diverter spout
snake, auger, drain cable, rooter
cp, chromed, chrome plated => chrome
orb => oil rubbed bronze
bn => brushed nickel

# Toilets
toilet, water closet, commode
closet, john, stool, wc, loo, crapper => toilet
wax ring, wax seal, bowl wax, wax gasket, bowl ring
johnny ring, johni ring, toilet seal, toilet ring, toilet gasket, toilet donut, wax donut, closet seal, bowl gasket, bowl seal, no seep, beeswax => wax ring
donut, doughnut ~> wax ring, gasket
fill valve, ballcock
float valve, toilet float, tank valve, tank float, inlet valve, refill valve, filler valve, 400a, fluidmaster 400, fluidmaster 400a, fluidmaster, quietfill, phil valve => fill valve
toilet guts, tank guts, toilet innards, toilet kit ~> fill valve, flapper, flush valve
fluidmaster ~> flapper, flush valve, supply line
korky, corky, tank ball, flush ball, flap, flapper valve, flush valve seal, tank seal, tank stopper => flapper
tank lever, trip lever, flush lever, toilet handle, flush handle, toilet lever, tank handle
flusher, flush arm => tank lever
handle ~> lever
closet bolt, johnny bolt, johni bolt, toilet bolt, flange bolt
closet flange, toilet flange
douglas valve => flush valve
flushometer, sloan valve, flush o meter
spud gasket, tank to bowl gasket

# Water heaters, pumps and gas
wh, hwh, hwt, hw heater, hot water => water heater
t p, tpr, temperature pressure, relief valve
pop off, pop off valve, blow off, blow off valve, tnp, t n p, tmp valve, tp valve, pressure relief, pressure release, safety valve, popoff relief, tee and pee, tea and pee, tea and pea => t p, relief valve
anode, sacrificial rod, magnesium rod, mag rod, zinc rod, aluminum rod, sacrificial anode
heating element, heater element, screw in element
upper element, lower element, heat rod, calrod => element
thermocouple, t couple, thermal couple, thermocoupler, thermal coupler, thermo coupling, thermal coupling
tc, pilot sensor, pilot probe, pilot safety => thermocouple
thermopile, powerpile, pilot generator, millivolt generator
expansion tank, exp tank, xtrol, therm x trol, extrol
amtrol, bladder tank, thermal tank, diaphragm tank, pressure tank, compression tank ~> expansion tank
tankless, on demand, instantaneous
drain pan, drip pan, smitty pan, overflow pan
earthquake strap, seismic strap, quake strap
circulator, circ pump, recirc pump, circulating pump, recirculating pump
taco, grundfos, b g ~> circulator
zoeller, liberty ~> sump pump, sewage pump
ejector pump, sewage pump, grinder pump
gas flex, flex gas, range line, gas line, gas hose, gas whip, yellow flex, dormont, range connector, stove connector, dryer connector, appliance flex, appliance line, gas supply line, flexible gas, range hose, stove hose, stove line => gas connector
flex ~> flexible, connector gas
drip leg, dirt leg, sediment trap
fuel ~> gas, oil
lp, propane, lpg
ng, nat gas => natural gas

# Sealants and consumables
ptfe, teflon
thread tape, teflon tape, ptfe tape, plumbers tape
pipe dope, thread sealant, joint compound, thread compound, pipe compound
dope, rectorseal, megaloc, tru blu, leak lock, nylog => thread sealant
glue, cement
blue glue, hot glue, rain r shine, red hot, weld on, oatey ~> cement
purple => purple primer
flux, solder paste, nokorode, soldering paste
caulk, caulking, sealant ~> caulk, sealant, silicone
cock, calk, dap, goop ~> caulk
sand cloth, emery cloth, grit cloth, abrasive cloth, plumbers roll, open mesh
mapp, map gas, map pro, yellow bottle
o ring, gasket, washer, seal ~> o ring, gasket
`;
