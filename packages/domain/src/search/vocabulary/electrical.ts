/** The format is described in `rules.ts`. */
export const ELECTRICAL_RULES = `
# Wire
wire, cable ~> wire, cable
romex, nm b, nonmetallic cable, nm cable
nm, house wire, rome x, romax, nmd, loomex => nm b, romex
yellow romex => 12 nm b, 12 romex
white romex => 14 nm b, 14 romex
orange romex => 10 nm b, 10 romex
dryer wire => 10 3 nm b, 10 3 romex
wg, ground ~> nm b, romex
mc, bx, armored cable, metal clad, armorlite
direct burial, underground feeder
underground wire, burial wire, direct burial => uf b
so cord, sj cord, sjoow, soow, portable cord
thhn, thwn, building wire
single conductor, stranded, solid, hookup wire, conduit wire, pull wire ~> thhn
ground wire, grounding wire, earth wire ~> green wire, bare copper
neutral wire, neutral ~> white wire
hot wire ~> black wire, red wire
awg, gauge
gauge, awg ~> nm b, romex
southwire, cerrowire ~> wire, cable
cat5, cat5e, cat6, ethernet, network cable ~> cat 5, cat 6, ethernet

# Splices and fasteners
wire nut, wire connector, twist on connector
marrette, marette, marr connector, wire cap, twist cap, twister, twist on, wing nut, wire twist, scotchlok, twist connector, twist nut => wire connector, wire nut
wago, lever nut, lever connector, push in connector
wago, lever nut, ideal, splice ~> wire connector
connector ~> terminal
spade, quick disconnect, stakon, sta kon, faston, female disconnect ~> terminal
butt splice, butt connector
split bolt, bug, kearney
zip tie, cable tie, tie wrap, ty rap, wire tie
electrical tape, black tape, super 33, vinyl tape, phase tape
noalox, anti oxidant, penetrox, ox gard
tapcon, concrete screw, masonry screw
sheetrock, drywall, gypsum, wallboard
molly, hollow wall anchor, drywall anchor
allen, hex key, hex socket

# Breakers, fuses and disconnects
cb, circuit breaker, braker, break her => breaker
square d, homeline, qo, siemens, eaton, cutler hammer, murray, ge, ite, br ~> breaker
double breaker, 240 breaker, 220 breaker, 240 volt breaker, 220 volt breaker, 2 space => 2 pole breaker
single breaker, 120 breaker, 110 breaker, 120 volt breaker, 1 space => 1 pole breaker
double, 220, 240, 220 volt, 240 volt ~> 2 pole
single, 110, 120, 110 volt, 120 volt ~> 1 pole
tandem, twin breaker, piggyback, cheater breaker, duplex breaker, peanut breaker, slimline
afci, arc fault, cafci
gfci, ground fault
load center, breaker box, breaker panel, service panel, electrical panel, panelboard, fuse box, sub panel
panel ~> load center
meter base, meter socket, meter can
slow blow, slo blo, dual element, fusetron, frn, frn r, trm, class rk5, time lag => time delay fuse
disconnect fuse, ac fuse, barrel fuse, round fuse, shotgun fuse, tube fuse, buss fuse => cartridge fuse
bussmann, buss, littelfuse ~> fuse
blade fuse, car fuse, auto fuse, automotive fuse, atc, ato, spade fuse
board fuse, control fuse, furnace fuse, low voltage fuse, control board fuse, flat fuse, mini fuse => blade fuse
purple fuse, violet fuse => 3 amp blade fuse
tan fuse, orange fuse => 5 amp blade fuse
popper, lil popper, resettable fuse
disco, pull out, pullout disconnect, disconnect box, disconnect switch, service disconnect, service switch, ac shutoff, condenser disconnect, outdoor disconnect => disconnect
safety switch, knife switch ~> disconnect
fused, fusible, fuseable
nonfused, nonfusible, unfused, no fuse, nonfuse, fuseless, without fuse
spd, surge protector, surge suppressor, surge arrester

# Devices
receptacle, outlet
recep, recpt, wall plug, wall socket, power point, convenience outlet, wall outlet, electrical outlet => receptacle
plug, socket ~> receptacle
regular outlet, standard outlet, regular plug, regular receptacle, double outlet => duplex receptacle, duplex outlet
bathroom outlet, kitchen outlet, reset outlet, reset plug, safety outlet, gfic, gf => gfci
tr, tamper resistant, tamper proof, child proof
wr, weather resistant
light switch, wall switch, snap switch, flip switch, on off switch => toggle switch, rocker switch, light switch
3 way, stair switch, hallway switch
decorator, decora, rocker, paddle
leviton, hubbell, pass seymour, legrand ~> receptacle, switch, wall plate
lutron ~> dimmer
wall plate, cover plate, face plate, trim plate
cover, plate ~> cover, plate
switch plate, switch cover, light switch cover, light switch plate => toggle plate, switch plate, toggle cover
outlet cover, outlet plate, plug cover, plug plate, receptacle cover, receptacle plate => duplex plate, duplex cover, outlet plate, outlet cover
gfci cover, gfci plate => decorator plate, gfci cover, gfci plate
blank off, blanking plate, dead front, solid cover, solid plate => blank plate, blank cover
bubble cover, while in use, extra duty cover
bubble cover => in use cover
occupancy sensor, motion sensor, motion switch, motion detector
photocell, photo eye, dusk to dawn
smoke alarm, smoke detector
co detector, co alarm, carbon monoxide
lamp holder, keyless, light socket, bulb socket
bulb, lamp ~> bulb, lamp
can light, recessed light, pot light, high hat, downlight
lt ~> light, liquid tight
exterior, outdoor
outdoor, outside ~> weatherproof

# Boxes and raceway
old work, cut in box, remodel, retrofit box, pop in box, gem box
new work, nail on
blue box, plastic box, switch box, outlet box, device box, wall box, carlon ~> gang box
1900, 1900 box, 4 square, 4s, 4s box, 4 by 4 box => 4 square box
j box, junction box, metal box, splice box ~> square box, junction box
11b, 5s, 2100 box => 4.6875 box
handy box, utility box
pancake, ceiling pan
octagon, round box, 4 o box
mud ring, plaster ring, raised cover
weatherproof, wp, rain tight, weather tight
bell box, fs box, outdoor box, outside box, exterior box, red dot, waterproof box => weatherproof box
waterproof, rainproof ~> weatherproof
emt, thinwall, electrical metallic tubing
conduit, metal conduit, steel conduit ~> emt
ss, screw type ~> set screw
box connector, box adapter, ta ~> emt connector, terminal adapter
rigid, rmc, grc
liquid tight, sealtite, seal tight, liquatite, liquid tite, carflex, lfmc, lfnc
water tight, weather tight, wet flex, flex connector, whip connector, whip fitting ~> liquid tight
greenfield, fmc, flexible metal conduit, flex conduit
smurf, smurf tube, ent
ac whip, condenser whip, electrical whip, power whip, sealtite whip, liquid tight whip, flex whip, disconnect whip, wip => whip
condulet, conduit body
minerallac, minnie, mini strap, conduit hanger
conduit strap, conduit clamp, conduit clip, 1 hole clamp ~> 1 hole strap, emt strap
romex connector, nm connector, cable clamp, tomic, 2 screw connector
ko, knockout
ko seal, ko plug, knockout seal, knockout plug
myers hub, conduit hub
red head, anti short
acorn, ground rod clamp
wiremold, surface raceway
`;
